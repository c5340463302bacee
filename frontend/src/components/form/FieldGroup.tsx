import type { ReactNode } from 'react';

import AppText from '../AppText';
import Column from '../Column';
import FieldError from '../FieldError';

export interface FieldGroupProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Gives any control the label, hint and error of a TextField. */
export default function FieldGroup({
  label,
  hint,
  error,
  children,
}: FieldGroupProps & { children: ReactNode }) {
  return (
    <Column gap={6}>
      <AppText variant="captionStrong" color="contentSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="contentTertiary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
