/** What matters about a person, or a stage screen, in deciding which sessions they see. */
export interface Viewer {
  organiser: boolean;
}

/** What matters about a session in deciding who sees it. */
export interface SessionFacts {
  heldBack: boolean;
}
