/** The kinds of work that a person's calls queue for, each apart from the others. */
export type WorkKind = 'plain' | 'costly' | 'upload' | 'uploadPiece';

/** The kinds of memory that a person's requests hold. A transfer is a JSON body or an answer on its way. */
export type MemoryKind = 'transfers' | 'uploads';
