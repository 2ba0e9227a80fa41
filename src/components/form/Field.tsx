import type {PropsWithChildren} from 'react';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {Icon} from '../Icon';
import {Column, Row} from '../layout';
import {Text} from '../Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  useIosAnnouncement(error);
  return (
    <Column gap="sm">
      {label ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="dangerText" />
          <Text
            fill
            role="alert"
            aria-live="polite"
            variant="caption"
            color="dangerText">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalidBox: {
    borderColor: colors.dangerText,
    boxShadow: `inset 0 0 0 1px ${colors.dangerText}`,
  },
}));
