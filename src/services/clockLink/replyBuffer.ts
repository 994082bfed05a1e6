/** Includes the `$` and excludes the newline. */
const MAX_REPLY_LENGTH = 63;

/**
 * Returns a function that takes the bytes of each notification and calls `onReply` for every
 * complete reply. It drops bytes outside a reply, and a reply that is oversized or not ASCII text.
 */
export function createReplyBuffer(onReply: (reply: string) => void): (bytes: string) => void {
  let reply: string | null = null;

  return (bytes) => {
    for (const byte of bytes) {
      if (byte === '$') {
        reply = byte;
      } else if (reply !== null && byte === '\n') {
        onReply(reply);
        reply = null;
      } else if (reply !== null) {
        const isValid = byte >= ' ' && byte <= '~' && reply.length < MAX_REPLY_LENGTH;
        reply = isValid ? reply + byte : null;
      }
    }
  };
}
