import type { ReactNode } from 'react';

import type { Attendee } from '../../../api/generated';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import RingAvatar from '../../../components/RingAvatar';
import TicketStatusTag from '../../../components/TicketStatusTag';
import { joinDetails } from '../../../utils/text';

interface AttendeeRowProps {
  attendee: Attendee;
  /** Replaces the status tag. */
  action?: ReactNode;
  onPress?: () => void;
}

export default function AttendeeRow({ attendee, action, onPress }: AttendeeRowProps) {
  const { displayName, handle } = attendee.holder;

  return (
    <ListGroup>
      <ListRow
        leading={<RingAvatar name={displayName} size={40} />}
        title={displayName}
        subtitle={joinDetails(`@${handle}`, attendee.entryTypeName)}
        trailing={null}
        accessory={action || <TicketStatusTag state={attendee.status} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
