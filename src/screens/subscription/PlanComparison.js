import {Glyph, ListRow, RowGroup, ToneBadge} from '../../components';
import {PLANS} from '../../config/plans';
import {joinDetails} from '../../utils/text';

/** With `onSelect`, the plans are a choice. */
export function PlanComparison({subscription, selectedPlan, onSelect}) {
  return (
    <RowGroup
      title={onSelect ? 'Choose a plan' : 'Plans'}
      footnote="Every plan includes every module. A paid plan that ends gives 7 days of grace, then becomes read-only. Nothing is deleted.">
      {subscription.plans.map(({plan, seatLimit}) => {
        const isSelected = plan === selectedPlan;
        const choiceProps = onSelect && {
          role: 'radio',
          'aria-checked': isSelected,
          leading: (
            <Glyph
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={isSelected ? 'accent' : 'muted'}
            />
          ),
          onPress: () => onSelect(plan),
        };
        return (
          <ListRow
            key={plan}
            title={PLANS[plan].label}
            subtitle={joinDetails(`${seatLimit} seats`, plan === 'free' && 'Never ends')}
            trailing={plan === subscription.plan && <ToneBadge label="Current" />}
            hasChevron={false}
            {...choiceProps}
          />
        );
      })}
    </RowGroup>
  );
}
