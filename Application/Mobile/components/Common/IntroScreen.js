import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import IconButton from './IconButton';
import IntroHeading from './IntroHeading';
import Screen from './Screen';

/** A modal screen without a header: a close button and an IntroHeading above its content. */
const IntroScreen = ({ footer, children, ...headingProps }) => {
  const navigation = useNavigation();
  return (
    <Screen decorated edges={['top', 'bottom']} footer={footer}>
      <IconButton
        icon="close-outline"
        label="Close"
        tone="title"
        size={26}
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      <IntroHeading {...headingProps} />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', margin: -spacing.md },
});

export default IntroScreen;
