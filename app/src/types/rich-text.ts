export interface TextSpan {
  text: string;
  href?: string;
}

/** A paragraph has one item. */
export interface TextBlock {
  kind: 'paragraph' | 'bullets' | 'numbers';
  /** The number of a numbered list's first item. */
  start?: number;
  items: TextSpan[][];
}
