import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import sortBy from 'lodash/sortBy';

import type { MessageRead } from '../api/generated';

const MAX_GROUP_GAP_MINUTES = 10;

/** A channel's latest messages without gaps, oldest first. `nextCursor` is null at the channel's start. */
export type MessageRange = { messages: MessageRead[]; nextCursor: string | null };

/** A message that the server has not confirmed. `errorCode` is null while it is being sent. */
export type PendingMessage = Omit<MessageRead, 'sequence'> & { errorCode: string | null };

export type ChatMessage = MessageRead | PendingMessage;

export type MessageRow = {
  message: ChatMessage;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
};

export function isPendingMessage(message: ChatMessage): message is PendingMessage {
  return 'errorCode' in message;
}

export function removeMessage(range: MessageRange, messageId: string): MessageRange {
  return { ...range, messages: range.messages.filter(({ id }) => id !== messageId) };
}

/** Adds or replaces `message`. One from before the range is left for paging, since adding it would open a gap. */
export function upsertMessage(range: MessageRange, message: MessageRead): MessageRange {
  if (range.nextCursor !== null && message.sequence < range.messages[0]?.sequence) return range;
  return { ...range, messages: sortBy([...removeMessage(range, message.id).messages, message], 'sequence') };
}

function isSameGroup(earlier: ChatMessage | undefined, later: ChatMessage | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.author.id === later.author.id &&
    isSameDay(earlier.createdAt, later.createdAt) &&
    differenceInMinutes(later.createdAt, earlier.createdAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Groups `messages`, oldest first, by the phone's calendar day and by runs of one author. */
export function groupMessages(messages: ChatMessage[]): MessageRow[] {
  return messages.map((message, index) => ({
    message,
    startsDay: index === 0 || !isSameDay(messages[index - 1].createdAt, message.createdAt),
    startsGroup: !isSameGroup(messages[index - 1], message),
    endsGroup: !isSameGroup(message, messages[index + 1]),
  }));
}
