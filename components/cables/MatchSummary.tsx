import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import { useLengthUnit } from '@/hooks/useProject';
import { listChosenOptions, toggleFilterOption } from '@/lib/cableList/filterCables';
import { describeCableSum } from '@/lib/cableList/wording';
import { sumCables } from '@/lib/totals/lengthTotals';

/** The filters in force, each removable, and the total of the cables that match. */
export function MatchSummary({ query }: { query: CableQuery }): ReactElement {
  const unit = useLengthUnit();
  const { criteria, context, matchingCables, updateCriteria } = query;
  return (
    <VStack gap="none">
      <ChipRow wrap>
        {listChosenOptions(criteria.filter, context).map(({ facetKey, id, name }) => (
          <Chip
            key={`${facetKey}-${id}`}
            label={name}
            accessibleName={`Remove filter ${name}`}
            leading={<Icon icon={X} size={14} />}
            onPress={() =>
              updateCriteria({ filter: toggleFilterOption(criteria.filter, facetKey, id) })
            }
          />
        ))}
      </ChipRow>
      {matchingCables.length > 0 ? (
        <Text variant="label" color="quiet">
          {`Showing ${describeCableSum(sumCables(matchingCables), unit)}`}
        </Text>
      ) : null}
    </VStack>
  );
}
