import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIconButton} from '../../components/AppIconButton';
import type {BadgeProps} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {PanelListItem} from '../../components/Panel';
import type {LineReview} from '../../lib/domain/reviewChecklist';
import {TEXT_LIMITS} from '../../lib/domain/textLimits';
import {usePalette} from '../../styles/theme';

interface ChecklistRowProps {
  index: number;
  isLast: boolean;
  title: string;
  isChecked: boolean;
  review: LineReview | undefined;
  onCheck: (index: number, isChecked: boolean) => void;
  onEdit: (index: number) => void;
}

export const ChecklistRow = memo(function ChecklistRowView({
  index,
  isLast,
  title,
  isChecked,
  review,
  onCheck,
  onEdit,
}: ChecklistRowProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const isInvalid = review?.status === 'invalidLength';
  const checkboxIcon = isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <PanelListItem isFirst={index === 0} isLast={isLast}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        icon={isInvalid ? 'checkbox-blank-off-outline' : checkboxIcon}
        iconColor={isChecked ? palette.primary : palette.mutedText}
        title={title}
        onPress={() => (isInvalid ? onEdit(index) : onCheck(index, !isChecked))}
        accessory={
          <AppIconButton
            icon="pencil-outline"
            size={18}
            label={`${t('common.edit')}: ${title}`}
            onPress={() => onEdit(index)}
          />
        }
        {...describeReview(t, review)}
      />
    </PanelListItem>
  );
});

function describeReview(
  t: TFunction,
  review: LineReview | undefined,
): {subtitle?: string; badges?: BadgeProps[]} {
  const overlapBadges: BadgeProps[] = [
    {label: t('checklist.overlaps'), tone: 'warning'},
  ];
  switch (review?.status) {
    case 'overlapsTopic':
      return {
        subtitle: `${t('checklist.inBank')}: ${review.title}`,
        badges: overlapBadges,
      };
    case 'overlapsLine':
      return {
        subtitle: `${t('checklist.line', {lineNumber: review.lineNumber})}: ${
          review.title
        }`,
        badges: overlapBadges,
      };
    case 'invalidLength':
      return {
        subtitle: t('checklist.invalidLength', {...TEXT_LIMITS.topicTitle}),
        badges: [{label: t('checklist.needsEdit'), tone: 'error'}],
      };
    default:
      return {};
  }
}
