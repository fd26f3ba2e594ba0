import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { PrivacyNotice } from '../../components/PrivacyNotice';
import { billingPlatform } from '../../services/billing';
import { openLink } from '../../services/openLink';
import { type } from '../../theme';

const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;
const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

/** With no pages of the publisher's own, the terms are the store's and the privacy notice opens in place. */
export function SmallPrint(): ReactElement {
  const [noticeOpen, setNoticeOpen] = useState(false);
  const { stores } = billingPlatform;
  return (
    <>
      <Text style={styles.renewal}>
        The subscription renews automatically at the price shown, each month or year, until you cancel. Cancel
        in {stores.map(({ name }) => name).join(' or ')} at least 24 hours before it renews.
      </Text>
      {noticeOpen && <PrivacyNotice />}
      <View style={styles.links}>
        <PillButton
          label="Terms of Use"
          tone="link"
          small
          onPress={() => openLink(TERMS_URL || stores[0].termsUrl)}
        />
        <PillButton
          label="Privacy Policy"
          tone="link"
          small
          onPress={() => (PRIVACY_URL ? openLink(PRIVACY_URL) : setNoticeOpen(!noticeOpen))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  renewal: { ...type.caption, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
