import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { formatConflicts } from '../../../tools/format/dietary';
import { useSettings } from '../../../tools/queries/settings';
import { useSaveMeal } from '../../../tools/queries/trips';
import { rankDishes } from '../../../tools/rules/dishRanking';
import QueryScreen from '../../Common/QueryScreen';
import SectionLabel from '../../Common/SectionLabel';
import TripPicker from '../../Common/TripPicker';
import CardLayout from '../CardLayout';
import ItemListLabel from '../ItemListLabel';
import DishRow from './DishRow';
import MenuShortcuts from './MenuShortcuts';

const MenuCard = ({ card }) => {
  const settingsQuery = useSettings();
  const saveMeal = useSaveMeal();
  const [dishIdAwaitingTrip, setDishIdAwaitingTrip] = useState(null);
  const captureId = card.id;

  const handleToggleSaved = useLatestCallback(({ id: itemId, savedToTrip }) => {
    if (card.tripId === null) setDishIdAwaitingTrip(itemId);
    else saveMeal.mutate({ captureId, itemId, savedToTrip: !savedToTrip });
  });

  const handleSelectTrip = (trip) =>
    saveMeal.mutate({ captureId, itemId: dishIdAwaitingTrip, savedToTrip: true, tripId: trip.id });

  const buildElements = (settings) => {
    const { rankedDishes, otherDishes } = rankDishes(card.dishes, settings);
    // rankDishes returns copies; the stored objects keep their identity, which `memo` relies on.
    const storedDishes = new Map(card.dishes.map((dish) => [dish.id, dish]));
    const renderDish = ({ id, displayRank, conflicts }) => (
      <DishRow
        key={id}
        dish={storedDishes.get(id)}
        displayRank={displayRank}
        conflictText={formatConflicts(conflicts)}
        profileAllergens={settings.allergens}
        hasTrip={card.tripId !== null}
        onToggleSaved={handleToggleSaved}
      />
    );

    return [
      <MenuShortcuts key="shortcuts" card={card} />,
      <ItemListLabel
        key="dishes"
        captureId={captureId}
        listName="dishes"
        label="Top picks"
        count={rankedDishes.length}
      />,
      rankedDishes.map(renderDish),
      otherDishes.length > 0 && (
        <SectionLabel key="otherDishes" label="Also on the menu" count={otherDishes.length} />
      ),
      otherDishes.map(renderDish),
    ];
  };

  // No dish is shown before the dietary profile has loaded, so none appears without its warning.
  return (
    <>
      <QueryScreen queries={[settingsQuery]}>
        {(settings) => <CardLayout card={card} elements={buildElements(settings)} />}
      </QueryScreen>
      <TripPicker
        visible={dishIdAwaitingTrip !== null}
        onSelect={handleSelectTrip}
        onClose={() => setDishIdAwaitingTrip(null)}
      />
    </>
  );
};

export default MenuCard;
