export interface AssistantsTables {
  /** By address, so that an organiser can name one before either person has signed in. */
  assistants: {
    id: string;
    personEmail: string;
    assistantEmail: string;
    namedBy: 'person' | 'organiser';
    createdAt: number;
  };
}

export type AssistantRow = AssistantsTables['assistants'];
