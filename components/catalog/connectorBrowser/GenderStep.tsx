import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { Columns } from '@/components/ui/Columns';
import { OptionTile } from '@/components/ui/OptionTile';
import { HStack, VStack } from '@/components/ui/Stack';
import type { Connector, Gender } from '@/lib/catalog/catalog';
import { describeConnector, getGenderHint, getGenderLabel } from '@/lib/catalog/wording';
import { SPACING } from '@/theme/metrics';

interface GenderStepProps {
  connector: Connector;
  gender: Gender;
  onChange(gender: Gender): void;
}

/** A card for each gender. A connector with only one is shown already chosen, under its own name. */
export function GenderStep({
  connector,
  gender: selectedGender,
  onChange,
}: GenderStepProps): ReactElement {
  const hasChoice = connector.genders.length > 1;
  const ArtStack = hasChoice ? VStack : HStack;
  return (
    <View role="radiogroup" aria-label={hasChoice ? 'Gender' : 'Chosen connector'}>
      <Columns>
        {connector.genders.map((gender) => (
          <OptionTile
            key={gender}
            label={(hasChoice ? getGenderLabel : describeConnector)(connector, gender)}
            description={hasChoice ? getGenderHint(connector, gender) : undefined}
            isSelected={!hasChoice || gender === selectedGender}
            onPress={() => onChange(gender)}
          >
            <ArtStack
              gap={hasChoice ? 'xs' : 'xl'}
              align="center"
              justify="center"
              style={styles.art}
            >
              <ConnectorArt artKey={connector.artKey} gender={gender} width={128} />
              <ConnectorArt artKey={connector.artKey} gender={gender} view="face" width={64} />
            </ArtStack>
          </OptionTile>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ art: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs } });
