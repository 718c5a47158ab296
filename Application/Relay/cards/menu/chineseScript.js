import { countMatches } from '../common/countMatches.js';

// Simplified and traditional forms of characters that are frequent on menus. A character that is
// also valid in Traditional Chinese, such as 面 or 干, is not listed.
const CHARACTER_PAIRS = `
  饭飯 鸡雞 鱼魚 猪豬 汤湯 虾蝦 烧燒 鲜鮮 酱醬 卤滷 鲁魯 饺餃 类類 锅鍋 凉涼 鸭鴨 葱蔥 肠腸 萝蘿 盐鹽
  价價 单單 红紅 绿綠 黄黃 蓝藍 乌烏 龙龍 凤鳳 鹅鵝 鸽鴿 鲍鮑 鱿魷 鳝鱔 鳗鰻 鲈鱸 鲫鯽 鲤鯉 鲳鯧 鳕鱈
  鲑鮭 鲷鯛 贝貝 蚝蠔 蛎蠣 饼餅 馄餛 饨飩 馒饅 馅餡 饮飲 馆館 炖燉 焖燜 烩燴 炝熗 烫燙 热熱 冻凍 丝絲
  块塊 条條 头頭 脚腳 笋筍 苏蘇 莲蓮 芦蘆 荞蕎 麦麥 枣棗 柠檸 樱櫻 杂雜 锦錦 贡貢 宫宮 宝寶 双雙 东東
  广廣 兰蘭 扬揚 湾灣 乡鄉 风風 铁鐵 盘盤 盖蓋 线線 团糰 圆圓 酿釀 腊臘 咸鹹 软軟 浓濃 叶葉 带帶 参參
  铺鋪 号號 选選 经經 传傳 统統 营營 养養 综綜 时時 鸳鴛 鸯鴦 捞撈 抛拋 荫蔭 阴陰 云雲 贴貼 烟煙 银銀
`
  .trim()
  .split(/\s+/);

const createConversion = (fromIndex, toIndex) => ({
  pattern: new RegExp(`[${CHARACTER_PAIRS.map((pair) => pair[fromIndex]).join('')}]`, 'g'),
  replacements: new Map(CHARACTER_PAIRS.map((pair) => [pair[fromIndex], pair[toIndex]])),
});

const CONVERSIONS = { traditional: createConversion(0, 1), simplified: createConversion(1, 0) };

/** Returns "simplified" or "traditional", or null when `text` does not favor either. */
export const detectChineseScript = (text) => {
  const simplifiedCount = countMatches(text, CONVERSIONS.traditional.pattern);
  const traditionalCount = countMatches(text, CONVERSIONS.simplified.pattern);
  if (simplifiedCount === traditionalCount) return null;
  return simplifiedCount > traditionalCount ? 'simplified' : 'traditional';
};

/** OCR mixes the two forms of a character, whereas a menu is printed in one script. */
export const convertChineseScript = (text, script) => {
  const { pattern, replacements } = CONVERSIONS[script];
  return text.replace(pattern, (character) => replacements.get(character));
};
