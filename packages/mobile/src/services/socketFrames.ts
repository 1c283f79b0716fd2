// The frames of the WebSocket protocol, with payloads from the generated API schemas.
import { z } from 'zod';
import type { LocationUpdateRequest, NewChatMessageRequest } from './generated';
import {
  zBookingStateEvent,
  zChatMessage,
  zDriverLocation,
  zHeartbeatEvent,
  zLocationAckEvent,
  zOfferStateEvent,
  zSocketErrorEvent,
  zSubscriptionMatchEvent,
} from './generated/zod.gen';

function createFrameSchema<Event extends string, Data extends z.ZodType>(
  event: Event,
  data: Data
) {
  return z.object({ channel: z.string(), event: z.literal(event), data });
}

const serverFrameSchema = z.discriminatedUnion('event', [
  createFrameSchema('heartbeat', zHeartbeatEvent),
  createFrameSchema('chat.message', zChatMessage),
  createFrameSchema('booking.state', zBookingStateEvent),
  createFrameSchema('offer.state', zOfferStateEvent),
  createFrameSchema('loc.update', zDriverLocation),
  createFrameSchema('loc.ack', zLocationAckEvent),
  createFrameSchema('subscription.match', zSubscriptionMatchEvent),
  createFrameSchema('error', zSocketErrorEvent),
]);

export type ServerFrame = z.infer<typeof serverFrameSchema>;

export type ClientFrame =
  | {
      channel: `booking:${string}`;
      event: 'chat.send';
      data: NewChatMessageRequest;
    }
  | {
      channel: `offer:${string}`;
      event: 'loc.update';
      data: LocationUpdateRequest;
    };

/** Returns undefined for a malformed frame, or an event that only a newer app knows. */
export function parseServerFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
