import IconText from './IconText';

export default function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <IconText role="alert" icon="alert-circle" iconColor="statusError" color="statusError">
      {message}
    </IconText>
  ) : null;
}
