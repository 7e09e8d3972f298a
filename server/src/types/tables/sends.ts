export interface SendsTables {
  /** One row for each send that carried a `clientId`. It holds no text, and no call lists these rows. */
  sendReceipts: {
    userId: string;
    /** The hash of the `clientId`. */
    key: string;
    /** The kind of send. Empty where the sender was told that it had not arrived. */
    scope: string;
    /** A hash of the content, salted with the `clientId`. Empty once a resend has changed it. */
    content: string;
    madeId: string;
    createdAt: number;
  };
}

export type SendReceipt = SendsTables['sendReceipts'];
