export interface OutgoingMessage {
  /** A `254…` phone or an email address. */
  to: string;
  subject: string | null;
  text: string;
}

/** SMS or mail. A rejection is final; throwing means that the message is worth trying again. */
export interface MessageGateway {
  send(message: OutgoingMessage): Promise<"sent" | "rejected">;
}
