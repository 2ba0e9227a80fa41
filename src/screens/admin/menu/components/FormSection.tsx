import type {PropsWithChildren} from 'react';
import {Divider} from '../../../../components/layout';
import {Text} from '../../../../components/Text';
import {useIsMedium} from '../../../../hooks/useIsWide';

interface FormSectionProps {
  title: string;
  /** The section is the first of the second half of `FormColumns`. */
  startsColumn?: boolean;
}

export function FormSection({
  title,
  startsColumn,
  children,
}: PropsWithChildren<FormSectionProps>) {
  const isAtTop = useIsMedium() && startsColumn;
  return (
    <>
      {!isAtTop && <Divider />}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </>
  );
}
