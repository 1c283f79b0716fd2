// Endpoints for support tickets and support hours.
import type { PickedImage } from '../adapters';
import { SECOND_MS } from '../helpers/time';
import { api } from './api';
import { callApi } from './callApi';
import {
  createSupportTicket,
  getSupportHours,
  listSupportTickets,
  type NewTicketRequest,
  type PaginatedSupportTicketList,
  type SupportHours,
  type SupportTicket,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';

type NewTicket = Omit<NewTicketRequest, 'screenshot'> & {
  screenshot: PickedImage | null;
};

const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

/** The generated serializer would turn React Native's file object into JSON text. */
function buildFormData({ screenshot, ...fields }: NewTicket): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    formData.append(name, value)
  );
  if (screenshot) {
    formData.append('screenshot', screenshot.formDataPart as Blob);
  }
  return formData;
}

export const supportApi = api
  .enhanceEndpoints({ addTagTypes: ['SupportTickets'] })
  .injectEndpoints({
    endpoints: build => ({
      getSupportHours: build.query<SupportHours, void>({
        queryFn: (_argument, context) =>
          callApi(context, options => getSupportHours(options)),
      }),
      listSupportTickets: build.infiniteQuery<
        PaginatedSupportTicketList,
        void,
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: ({ pageParam }, context) =>
          callApi(context, options =>
            listSupportTickets({
              ...options,
              query: { cursor: pageParam || undefined },
            })
          ),
        providesTags: ['SupportTickets'],
      }),
      createSupportTicket: build.mutation<SupportTicket, NewTicket>({
        queryFn: (ticket, context) =>
          callApi(context, options =>
            createSupportTicket({
              ...options,
              ...(ticket.screenshot && { timeout: UPLOAD_TIMEOUT_MS }),
              // On a phone, axios would otherwise label the body as URL-encoded.
              headers: {
                ...options.headers,
                'Content-Type': 'multipart/form-data',
              },
              body: { category: ticket.category, text: ticket.text },
              bodySerializer: () => buildFormData(ticket),
            })
          ),
        invalidatesTags: ['SupportTickets'],
      }),
    }),
  });
