import { useEffect, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import testLogins from './testLogins.json';

const POLL_INTERVAL_MS = 1000;
const MIN_PANEL_WINDOW_WIDTH = 760;

function DeveloperPanel({ apiBaseUrl }) {
  const [latestSms, setLatestSms] = useState(null);
  const [latestCall, setLatestCall] = useState(null);

  useEffect(() => {
    async function pollFakes() {
      setLatestCall(window.nativeCalls.at(-1));
      const response = await fetch(`${apiBaseUrl}/dev/sms`).catch(() => null);
      if (response?.ok) setLatestSms((await response.json()).message);
    }
    const intervalId = setInterval(pollFakes, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [apiBaseUrl]);

  return (
    <View style={styles.panel}>
      <Text style={styles.heading}>Test logins</Text>
      {Object.entries(testLogins).map(([role, phone]) => (
        <Text key={role}>{`${phone}  ${role}`}</Text>
      ))}
      <Text style={styles.heading}>Latest SMS</Text>
      <Text>{latestSms ? `${latestSms.phone}: ${latestSms.text}` : 'None yet'}</Text>
      <Text style={styles.heading}>Latest native call</Text>
      <Text numberOfLines={6}>{latestCall ? JSON.stringify(latestCall) : 'None yet'}</Text>
    </View>
  );
}

/** In a wide window, shows the app at a phone's size beside the test logins and the fake SMS. */
export function PreviewFrame({ apiBaseUrl, children }) {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View style={isWide ? styles.phone : styles.fullWindow}>{children}</View>
      {isWide && <DeveloperPanel apiBaseUrl={apiBaseUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#D0D8DA',
  },
  fullWindow: { flex: 1, height: '100%', overflow: 'hidden' },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  panel: { width: 300, gap: 6 },
  heading: { marginTop: 16, fontWeight: '700' },
});
