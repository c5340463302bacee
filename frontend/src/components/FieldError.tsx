import { useAnnouncement } from '../hooks/useAnnouncement';
import IconText from './IconText';

export default function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  return message ? (
    <IconText role="alert" icon="alert-circle" iconColor="statusError" color="statusError">
      {message}
    </IconText>
  ) : null;
}
