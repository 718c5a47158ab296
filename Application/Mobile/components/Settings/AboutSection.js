import Constants from 'expo-constants';
import { useState } from 'react';
import AppText from '../Common/AppText';
import RowGroup from '../Common/RowGroup';
import SectionLabel from '../Common/SectionLabel';
import ValueRow from '../Common/ValueRow';
import { ABOUT_DOCUMENT, PRIVACY_DOCUMENT, TERMS_DOCUMENT } from './documents';
import DocumentSheet from './DocumentSheet';

const AboutSection = () => {
  const [openDocument, setOpenDocument] = useState(null);

  return (
    <>
      <SectionLabel label="About" />
      <RowGroup>
        {[ABOUT_DOCUMENT, PRIVACY_DOCUMENT, TERMS_DOCUMENT].map((aboutDocument) => (
          <ValueRow
            key={aboutDocument.title}
            icon={aboutDocument.icon}
            label={aboutDocument.title}
            onPress={() => setOpenDocument(aboutDocument)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" centered>
        {`Pocketcue ${Constants.expoConfig.version}`}
      </AppText>
      {openDocument && <DocumentSheet {...openDocument} onClose={() => setOpenDocument(null)} />}
    </>
  );
};

export default AboutSection;
