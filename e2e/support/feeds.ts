// Switches what the feed stub reports.
import { ApiClient } from './apiClient.ts';
import { FEED_STUB_URL } from './stack.ts';

export interface FeedScenario {
  mode?:
    'normal' | 'onTime' | 'cancelled' | 'unavailable' | 'slow' | 'malformed';
  cancelledTripIds?: string[];
  delayMinutesByTripId?: Record<string, number>;
}

const feedStub = new ApiClient(undefined, FEED_STUB_URL);

/** Also clears the server's live data, so call it after setting the clock. */
export async function setFeedScenario(scenario: FeedScenario): Promise<void> {
  await feedStub.put('/scenario', scenario);
}
