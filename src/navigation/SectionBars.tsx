import {memo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {Logo} from '../components/illustrations/Logo';
import {Column, Row, ScrollColumn} from '../components/layout';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {type Section, SECTIONS_BY_ROLE} from '../domain/permissions';
import {getFirstName} from '../domain/text';
import {selectCurrentStaff} from '../features/staff/selectors';
import {appLocked} from '../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../hooks/redux';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useIsMedium} from '../hooks/useIsWide';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, sizes, spacing} from '../theme/tokens';

// Further sections are reached through Home's tiles.
const MAX_PHONE_TAB_COUNT = 5;

const SECTION_ICONS = {
  Home: 'home',
  Register: 'cart',
  Orders: 'receipt',
  Bake: 'flame',
  Dough: 'layers',
  Reports: 'bar-chart',
  Admin: 'settings',
} as const satisfies Record<Section, IconName>;

interface SectionBarProps {
  currentSection: Section;
  onSelect(section: Section): void;
}

export const Rail = memo(({currentSection, onSelect}: SectionBarProps) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const staff = useAppSelector(selectCurrentStaff);
  const {bottom} = useSafeAreaInsets();
  return (
    <Column gap="lg" style={[styles.rail, extendUnderHomeIndicator(bottom)]}>
      <Column align="center">
        <Logo size={48} />
      </Column>
      <ScrollColumn
        role="tablist"
        gap="xs"
        showsVerticalScrollIndicator={false}>
        {SECTIONS_BY_ROLE[staff.role].map(section => (
          <SectionTab
            key={section}
            section={section}
            isSelected={section === currentSection}
            onSelect={onSelect}
          />
        ))}
      </ScrollColumn>
      <Touchable
        label={`Lock ${staff.displayName}`}
        onPress={() => dispatch(appLocked())}
        style={styles.item}>
        <Icon name="lock-closed-outline" size={24} color="textMuted" />
        <Text variant="badge" color="textMuted" numberOfLines={1}>
          {getFirstName(staff.displayName)}
        </Text>
      </Touchable>
    </Column>
  );
});

export function BottomBar({currentSection, onSelect}: SectionBarProps) {
  const styles = useStyles();
  const role = useAppSelector(state => selectCurrentStaff(state).role);
  const {bottom} = useSafeAreaInsets();
  const isMedium = useIsMedium();
  if (useIsKeyboardVisible()) {
    return null;
  }
  const sections = SECTIONS_BY_ROLE[role].slice(
    0,
    isMedium ? undefined : MAX_PHONE_TAB_COUNT,
  );
  const selectedSection = sections.includes(currentSection)
    ? currentSection
    : 'Home';
  return (
    <Row
      role="tablist"
      gap="none"
      justify="center"
      style={[styles.bottomBar, extendUnderHomeIndicator(bottom)]}>
      {sections.map(section => (
        <Column key={section} fill style={styles.bottomBarSlot}>
          <SectionTab
            section={section}
            isSelected={section === selectedSection}
            onSelect={onSelect}
          />
        </Column>
      ))}
    </Row>
  );
}

interface SectionTabProps extends Pick<SectionBarProps, 'onSelect'> {
  section: Section;
  isSelected: boolean;
}

const SectionTab = memo(({section, isSelected, onSelect}: SectionTabProps) => {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textMuted';
  const icon = SECTION_ICONS[section];
  return (
    <Touchable
      role="tab"
      label={section}
      aria-selected={isSelected}
      onPress={() => onSelect(section)}
      style={[styles.item, isSelected && styles.selectedItem]}>
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {section}
      </Text>
    </Touchable>
  );
});

/** Draws a bar's background over AppFrame's bottom padding, with its items above it. */
function extendUnderHomeIndicator(bottomInset: number) {
  return {marginBottom: -bottomInset, paddingBottom: bottomInset + 6};
}

const useStyles = createThemedStyles(colors => ({
  rail: {
    width: sizes.railWidth,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomBar: {
    paddingTop: 6,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomBarSlot: {maxWidth: 128},
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
    borderRadius: radii.button,
  },
  selectedItem: {backgroundColor: colors.primaryTint},
}));
