import type { ReactElement } from 'react';

import { HttpBanner } from '../../features/connection/components/ConnectionBanners';
import { LowStockSetting } from '../../features/connection/components/LowStockSetting';
import { describeStoreSync } from '../../features/connection/components/SavedStoreRow';
import { getStoreTitle } from '../../features/connection/getStoreTitle';
import { useRemoveStore } from '../../features/connection/useRemoveStore';
import { useStoreFormat } from '../../features/connection/useStoreFormat';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useCurrentStore } from '../../stores/connections.context';
import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { FormLayout } from '../../ui/components/FormLayout';
import { IconTile } from '../../ui/components/IconTile';
import { InfoRow } from '../../ui/components/InfoRow';
import { PageTitle } from '../../ui/components/PageTitle';
import { Section } from '../../ui/components/Section';
import { TextButton } from '../../ui/components/TextButton';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const store = useCurrentStore();
  const { formatMoney } = useStoreFormat();
  const { removeStore, confirmationDialog } = useRemoveStore();

  return (
    <FormLayout>
      <PageTitle title="Settings" />
      <HttpBanner />
      <Section title="Current store" variant="overline">
        <Card>
          <InfoRow
            title={getStoreTitle(store)}
            subtitle={describeStoreSync(store)}
            leading={<IconTile icon="storefront-outline" />}
            onPress={() => navigation.navigate('StoreSwitcher')}
          />
          <InfoRow
            title="Connection key"
            subtitle={`Ends in ${store.keySuffix}`}
            leading={<IconTile icon="key-outline" />}
            value={
              <TextButton
                label="Replace"
                accessibilityLabel="Replace key"
                onPress={() => navigation.navigate('ReplaceKey')}
              />
            }
          />
          <InfoRow
            title="Currency"
            subtitle="Set by your store"
            leading={<IconTile icon="cash-outline" />}
            value={
              <AppText variant="secondary" color="textSecondary" isAmount>
                {`${store.currency.code} · ${formatMoney('1234')}`}
              </AppText>
            }
          />
        </Card>
      </Section>
      <Section title="Stock" variant="overline">
        <LowStockSetting />
      </Section>
      <Button
        label="Disconnect store"
        variant="destructiveSecondary"
        onPress={() => removeStore(store, 'Disconnect')}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        Tillside collects no data about you or your store.
      </AppText>
      {confirmationDialog}
    </FormLayout>
  );
}
