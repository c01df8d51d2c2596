/** In pixels, with `y` increasing downwards. */
export interface Point {
  x: number;
  y: number;
}

/** A printed row, or the part of it between two wide gaps. */
export interface TextFragment {
  text: string;
  /** Four points, clockwise from the top left of the text. Empty when the position is unknown. */
  cornerPoints: Point[];
}
