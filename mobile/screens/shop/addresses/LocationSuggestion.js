import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { buildAddressSuggestion, formatAddress } from '../../../domain/shop/addresses';
import { useServices } from '../../../store/dependencies';

/** Offers the address here. Typed text is replaced only through `onAccept({ region, street })`. */
export function LocationSuggestion({ onAccept }) {
  const { t } = useTranslation();
  const { linking, location } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [suggestion, setSuggestion] = useState(null);

  const [findSuggestion, submitState] = useSubmit(async () => {
    const isGranted = await location.requestPermission();
    setIsDenied(!isGranted);
    if (isGranted) setSuggestion(buildAddressSuggestion(await location.findCurrentAddress()));
  });

  function acceptSuggestion() {
    onAccept(suggestion);
    setSuggestion(null);
  }

  if (suggestion) {
    return (
      <ListCard tone="primary">
        <ListRow
          title={formatAddress(suggestion)}
          subtitle={t('shop.location.check')}
          trailing={
            <Button isCompact label={t('shop.location.accept')} onPress={acceptSuggestion} />
          }
        />
      </ListCard>
    );
  }
  return (
    <>
      <SubmitFooter
        variant="tinted"
        icon="navigate"
        label={t('shop.location.use')}
        state={submitState}
        onPress={findSuggestion}
      />
      {isDenied && (
        <>
          <Notice role="alert" message={t('shop.location.denied')} />
          <Button
            isCompact
            variant="plain"
            label={t('common.openSettings')}
            onPress={() => linking.openAppSettings()}
          />
        </>
      )}
    </>
  );
}
