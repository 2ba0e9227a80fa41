import {Icon} from '../../../components/Icon';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Row} from '../../../components/layout';
import {joinDetails} from '../../../domain/text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useDisplayScale} from '../useDisplayScale';
import {useHotItems} from '../useHotItems';
import {DisplayText} from './DisplayText';

const MAX_PICTURE_COUNT = 2;

export function HotNowStrip() {
  const styles = useStyles();
  const scale = useDisplayScale();
  const items = useHotItems();
  if (items.length === 0) {
    return null;
  }
  return (
    <Row
      style={[
        styles.strip,
        {gap: spacing.lg * scale, padding: spacing.lg * scale},
      ]}>
      <Icon name="flame" size={44 * scale} color="warningText" />
      <DisplayText role="heading" size={36} color="warningText">
        Hot now
      </DisplayText>
      <DisplayText fill variant="heading" size={28} numberOfLines={2}>
        {joinDetails(...items.map(({name}) => name))}
      </DisplayText>
      {items.slice(0, MAX_PICTURE_COUNT).map(({id, illustration}) => (
        <Illustration key={id} name={illustration} size={68 * scale} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {borderRadius: radii.card, backgroundColor: colors.warningTint},
}));
