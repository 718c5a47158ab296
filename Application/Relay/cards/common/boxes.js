export const getRight = ({ box }) => box.x + box.width;

export const getCenterY = ({ box }) => box.y + box.height / 2;
