import {memo} from 'react';
import {IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatSignedMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import type {ModifierOption} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useSoldOutToggle} from '../useSoldOutToggle';
import {useStockBadge} from '../useStockBadge';
import {CountBubble} from './CountBubble';

interface OptionButtonProps {
  option: ModifierOption;
  businessDate: string;
  choiceCount: number;
  role: 'radio' | 'checkbox';
  disabled: boolean;
  onPress(option: ModifierOption): void;
  /** Set for an option that can repeat. Such an option shows its count and a minus button. */
  onDecrease?(option: ModifierOption): void;
}

export const OptionButton = memo(
  ({
    option,
    businessDate,
    choiceCount,
    role,
    disabled,
    onPress,
    onDecrease,
  }: OptionButtonProps) => {
    const styles = useStyles();
    const currency = useCurrency();
    const isChosen = choiceCount > 0;
    const showsCount = isChosen && onDecrease !== undefined;
    const price =
      option.priceDeltaCents === 0
        ? undefined
        : formatSignedMoney(option.priceDeltaCents, currency);
    const {isSoldOut, toggleSoldOut} = useSoldOutToggle(option, businessDate);
    const stockBadge = useStockBadge(option.stockItemId, businessDate);
    const lowStockLabel =
      stockBadge?.level === 'sufficient' ? undefined : stockBadge?.label;
    const stockLabel = isSoldOut ? 'Sold out' : lowStockLabel;
    const isUnavailable = isSoldOut || stockBadge?.level === 'none';
    return (
      <Row gap="none" style={[styles.option, isChosen && styles.chosenOption]}>
        <Touchable
          role={role}
          label={option.name}
          accessibilityHint={joinDetails(
            showsCount && `${choiceCount} chosen`,
            price,
            stockLabel,
          )}
          aria-checked={isChosen}
          disabled={disabled}
          onPress={
            isSoldOut && (!isChosen || showsCount)
              ? toggleSoldOut
              : () => onPress(option)
          }
          onLongPress={toggleSoldOut}
          style={[styles.body, showsCount && styles.bodyBesideButton]}>
          <Column fill>
            <Text
              variant="bodyStrong"
              color={isChosen ? 'primaryText' : 'text'}
              style={isSoldOut && styles.soldOutName}>
              {option.name}
            </Text>
            {price ? (
              <Text
                variant="caption"
                color={isChosen ? 'primaryText' : 'textMuted'}
                tabular>
                {price}
              </Text>
            ) : null}
            {stockLabel ? (
              <Text
                variant="badge"
                color={isUnavailable ? 'dangerText' : 'warningText'}>
                {stockLabel}
              </Text>
            ) : null}
          </Column>
          {isChosen && !showsCount && (
            <Icon name="checkmark-circle" color="primaryText" />
          )}
        </Touchable>
        {showsCount && (
          <IconButton
            variant="plain"
            icon="remove-circle"
            label={`One less ${option.name}`}
            onPress={() => onDecrease(option)}
          />
        )}
        {showsCount && <CountBubble count={choiceCount} inset={-spacing.sm} />}
      </Row>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  option: {
    flexGrow: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  chosenOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  soldOutName: {textDecorationLine: 'line-through'},
  bodyBesideButton: {paddingRight: 0, marginRight: -spacing.sm},
}));
