import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import WrapRow from '../Common/WrapRow';
import DocumentSheet from '../Settings/DocumentSheet';
import { PRIVACY_DOCUMENT, TERMS_DOCUMENT } from '../Settings/documents';

const SubscriptionTerms = ({ offer }) => {
  const [openDocument, setOpenDocument] = useState(null);

  return (
    <View>
      {offer && (
        <AppText variant="caption" centered>
          {`Renews at ${offer.price} every ${offer.period} until you cancel in your store account, at least 24 hours before renewal.`}
        </AppText>
      )}
      <WrapRow style={styles.links}>
        {[PRIVACY_DOCUMENT, TERMS_DOCUMENT].map((legalDocument) => (
          <Button
            key={legalDocument.title}
            label={legalDocument.title}
            variant="plain"
            compact
            onPress={() => setOpenDocument(legalDocument)}
          />
        ))}
      </WrapRow>
      {openDocument && <DocumentSheet {...openDocument} onClose={() => setOpenDocument(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});

export default SubscriptionTerms;
