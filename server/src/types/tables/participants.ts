export interface ParticipantsTables {}
