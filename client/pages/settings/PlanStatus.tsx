import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { PillButton } from '../../components/PillButton';
import { billingPlatform } from '../../services/billing';
import { openLink } from '../../services/openLink';
import { usePlan } from '../../stores/account';
import { card, space, type } from '../../theme';

export function PlanStatus(): ReactElement {
  const navigation = useNavigation();
  const { premiumExpiresAt, freeSolvesLeft } = usePlan();
  const { stores } = billingPlatform;
  const paidUntil =
    premiumExpiresAt &&
    new Date(premiumExpiresAt).toLocaleDateString('en-US', {
      month: 'long',
      day: 'numeric',
      year: 'numeric',
    });
  return (
    <>
      <View style={styles.plan}>
        <View style={styles.words}>
          <Text style={type.heading}>{paidUntil ? 'Premium' : 'Free plan'}</Text>
          <Text style={type.caption}>
            {paidUntil ? `Active until ${paidUntil}` : `One solve a day, ${freeSolvesLeft} left today`}
          </Text>
        </View>
        {!paidUntil && <PillButton label="Upgrade" small onPress={() => navigation.navigate('Paywall')} />}
      </View>
      {stores.map(({ name, manageUrl }) => (
        <ActionRow
          key={name}
          icon="open-in-new"
          title="Manage subscription"
          detail={`In ${name}`}
          onPress={() => openLink(manageUrl)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  plan: {
    ...card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
