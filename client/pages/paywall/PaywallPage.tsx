import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { showToast } from '../../components/Toast';
import { useNow } from '../../components/useNow';
import type { StackPageProps } from '../../navigation/routes';
import { usePlan } from '../../stores/account';
import { colors, space, type } from '../../theme';
import { describeReset } from '../../utils/resetTime';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';
import { NoPrices, Note } from './Note';
import { SmallPrint } from './SmallPrint';
import { useShop } from './useShop';

export function PaywallPage({ navigation }: StackPageProps<'Paywall'>): ReactElement {
  const [shop, reload] = useShop();
  const { isPremium, freeSolvesLeft, resetsAt } = usePlan();
  const now = useNow();
  const [cameAsPremium] = useState(isPremium);
  const [bought, setBought] = useState(false);

  // Premium can also arrive with no tap here, when a parent approves a purchase.
  const upgraded = bought || (isPremium && !cameAsPremium);
  useEffect(() => {
    if (!upgraded || !navigation.isFocused()) return;
    showToast('Premium is on.');
    navigation.goBack();
  }, [upgraded, navigation]);

  return (
    <Page title="Go Premium">
      {freeSolvesLeft === 0 && (
        <Text style={type.body}>You have used today&apos;s free solve. {describeReset(resetsAt, now)}.</Text>
      )}
      <Benefits />
      {shop.status === 'loading' && (
        <ActivityIndicator aria-label="Loading prices" color={colors.deep} style={styles.loading} />
      )}
      {shop.status === 'absent' && (
        <Note>To subscribe, use the phone app from the App Store or Google Play.</Note>
      )}
      {shop.status === 'unreachable' && <NoPrices onReload={reload} />}
      {shop.status === 'open' && (
        <Checkout
          billing={shop.billing}
          products={shop.products}
          onReload={reload}
          onPremium={() => setBought(true)}
        />
      )}
      <PillButton label="Not now" tone="link" onPress={() => navigation.goBack()} />
      <SmallPrint />
    </Page>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xxl } });
