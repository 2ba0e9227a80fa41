import type {PropsWithChildren} from 'react';
import {Divider} from '../../../../components/layout';
import {Text} from '../../../../components/Text';

export function FormSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <>
      <Divider />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </>
  );
}
