import { useCard } from '../tools/queries/cards';
import { useSettings } from '../tools/queries/settings';
import { rankDishes } from '../tools/rules/dishRanking';
import EmptyState from './Common/EmptyState';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import DishPhrases from './SayIt/DishPhrases';

const SayIt = ({ navigation, route }) => {
  const { captureId, dishId } = route.params;

  const renderPhrases = (card, settings) => {
    const { rankedDishes, otherDishes } = rankDishes(card.dishes, settings);
    const dish = [...rankedDishes, ...otherDishes].find(({ id }) => id === dishId);
    if (dish) return <DishPhrases dish={dish} language={card.menuLanguage} profile={settings} />;
    return (
      <Screen>
        <EmptyState
          icon="refresh-outline"
          title="This menu has changed"
          hint="Go back and choose the dish again."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  };

  return <QueryScreen queries={[useCard(captureId), useSettings()]}>{renderPhrases}</QueryScreen>;
};

export default SayIt;
