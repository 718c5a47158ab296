import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { CAPTURE_MODES } from '../../constants/captureModes';
import ElementList from '../Common/ElementList';
import PlaybackBar from '../Common/Playback/PlaybackBar';
import Screen from '../Common/Screen';
import CardActionsMenu from './CardActionsMenu';
import CardNotices from './CardNotices';
import CardTitle from './CardTitle';
import { useSourceTextElements } from './useSourceTextElements';

/** The frame of every card. `elements` are the list rows that are specific to its type. */
const CardLayout = ({ card, elements }) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const sourceTextElements = useSourceTextElements(card);

  useLayoutEffect(() => {
    navigation.setOptions({ title: CAPTURE_MODES[card.type].label });
  }, [navigation, card.type]);

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <Screen scrollable={false} footer={card.audioPath && <PlaybackBar />}>
        <ElementList
          ref={listRef}
          elements={[
            <CardTitle key="title" card={card} />,
            <CardNotices key="notices" card={card} />,
            elements,
            sourceTextElements,
          ]}
        />
      </Screen>
      <CardActionsMenu card={card} onScrollToTop={scrollToTop} />
    </>
  );
};

export default CardLayout;
