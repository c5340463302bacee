import { useEffect } from 'react';

import { listPageItems } from '../../queries/pagination';
import { useTicketsQuery } from '../../queries/tickets';
import { getTicketState } from './ticketState';

/** Keeps every valid ticket on the phone. The server lists those first. */
export default function TicketsPrefetcher() {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = useTicketsQuery();
  const lastTicket = listPageItems(data).at(-1);
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canFetchNextPage && lastTicket && getTicketState(lastTicket, Date.now()) === 'valid') {
      fetchNextPage();
    }
  }, [canFetchNextPage, fetchNextPage, lastTicket]);

  return null;
}
