export interface CorrectionRule {
  id: string;
  /** The normalised recognised merchant. */
  merchantPattern: string;
  merchantFixed: string;
  categoryId: string;
  hits: number;
}
