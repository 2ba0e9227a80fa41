import {Button} from '../../../../components/Button';
import {Column} from '../../../../components/layout';
import {MainAction} from '../../../../components/MainAction';
import {useGutter} from '../../../../hooks/useIsWide';

/** The main action below a list. */
export function AddButton(props: {label: string; onPress(): void}) {
  const gutter = useGutter();
  return (
    <Column style={{paddingBottom: gutter}}>
      <MainAction>
        <Button size="large" icon="add" {...props} />
      </MainAction>
    </Column>
  );
}
