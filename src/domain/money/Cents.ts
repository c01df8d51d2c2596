/** An amount in integer hundredths of its currency. */
export type Cents = number;

/** An ISO 4217 code such as `EUR`. */
export type CurrencyCode = string;
