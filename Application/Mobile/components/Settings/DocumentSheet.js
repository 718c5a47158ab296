import { View } from 'react-native';
import AppText from '../Common/AppText';
import ModalSheet from '../Common/ModalSheet';

const DocumentSheet = ({ title, sections, onClose }) => (
  <ModalSheet visible title={title} onClose={onClose}>
    {sections.map((section) => (
      <View key={section.title}>
        <AppText variant="strong" role="heading">
          {section.title}
        </AppText>
        <AppText>{section.description}</AppText>
      </View>
    ))}
  </ModalSheet>
);

export default DocumentSheet;
