export interface TextSpan {
  text: string;
  href?: string;
}

/** A paragraph has one item. */
export interface TextBlock {
  kind: 'paragraph' | 'bullets' | 'numbers';
  /** A numbered list's markers as they were typed, such as `71)`. They may be bus lines or dates. */
  markers?: string[];
  items: TextSpan[][];
}
