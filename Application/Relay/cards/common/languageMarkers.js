/**
 * Evidence for each language written in Latin letters: its function words, the words that its
 * menus and bills use most (all folded), and a pattern for spellings that are typical of it.
 * Dish names that travel, such as "pizza" or "taco", are no evidence and are left out.
 */
export const LANGUAGE_MARKERS = {
  en: {
    spelling: /(?:ing|[^i]ed|ght|ly|[^s]sh)$|^(?:wh|th[eiro])/,
    words: `the and with of or for to in on our your you is are was be this that from by at it we will
      not all add served choice topped fresh fried grilled roast baked house homemade chicken beef
      pork lamb fish shrimp prawns duck egg eggs cheese rice noodles bread soup salad potato
      potatoes fries onion onions garlic mushroom mushrooms vegetables beans cream cake pie ice tea
      coffee milk water juice beer wine drinks starters appetizers mains sides breakfast lunch
      dinner hot sweet spicy green red white black small large apple lemon strawberry seafood
      amount due invoice account payment please`,
  },
  fr: {
    spelling: /[èêëîïôûœ]|ée?s?$|(?:eaux?|eux|ette|oise?)$/,
    words: `le la les de du des et au aux avec ou un une en sur pour par est sont dans vous nous votre
      nos ses son sa que qui pas ce maison jour plat plats entrees formule boissons poulet boeuf
      bœuf porc veau agneau canard poisson saumon thon crevettes moules jambon oeuf œuf fromage
      fromages chevre pommes frites legumes salade soupe riz pain beurre lait eau vin biere jus
      glace tarte chocolat citron oignon rouge blanc vert chaud frais facture montant paiement`,
  },
  de: {
    spelling: /[äöüß]|sch[lmnw]|(?:ung|ungen|keit|chen|suppe)$/,
    words: `der die das und mit von vom oder auf aus im in an zu zum zur dazu fur ein eine einem ist
      sind wir sie ihre nicht den dem des bei nach auch vorspeisen hauptgerichte getranke beilagen
      hausgemacht hahnchen rind schwein fisch lachs schinken kase ei kartoffeln bratkartoffeln
      zwiebeln gemuse salat reis nudeln brot sahne eis kaffee tee wasser wein bier saft klein
      gemischter rechnung betrag datum bitte`,
  },
  es: {
    spelling: /[ñ¿¡]|(?:ción|ón|ones|illos?)$/,
    words: `el la los las de del y con al en o para por un una es que su sus se no sin nuestro casa
      entrantes raciones platos postres bebidas pollo ternera cerdo cordero carne carnes pescado
      atun bacalao gambas pulpo jamon queso huevo huevos patatas papas cebolla ajo verduras ensalada
      sopa arroz pan leche helado tarta agua vino cerveza zumo jugo frito fritas plancha asado
      factura importe fecha pago usted`,
  },
  it: {
    spelling: /[ìòù]|(?:zione|zioni|ggio|tà)$/,
    words: `il lo la le gli di del della dello dei delle e ed con al alla allo alle ai agli all in per
      da un una che non sono si casa antipasti primi secondi piatti contorni dolci bevande pollo
      manzo maiale vitello agnello carne pesce tonno gamberi cozze mare formaggio formaggi uova
      patate pomodoro pomodorini cipolla funghi verdure insalata zuppa riso pane olio sugo acqua
      vino birra misto mista fritto griglia forno coperto fattura importo scadenza pagamento`,
  },
  pt: {
    spelling: /[ãõ]|[ln]h[ao]s?$|eir[ao]s?$/,
    words: `o os as de do da dos das e com ao em no na ou para por um uma que nao sem seu sua casa
      entradas pratos sobremesas bebidas frango vaca porco carne carnes peixe atum bacalhau polvo
      presunto queijo ovo ovos batata batatas cebola legumes salada sopa arroz leite gelado bolo
      agua cerveja suco sumo frito fritas grelhado assado dose fatura valor pagamento`,
  },
  nl: {
    spelling: /ij|aa[a-z]|uu|(?:tjes?|djes?|soep)$/,
    words: `de het een en met van of op in uit voor is zijn niet u uw wij onze te dat bij naar
      voorgerechten hoofdgerechten nagerechten dranken geserveerd keuze kip rundvlees vis zalm
      garnalen kaas ei spek aardappelen friet ui groenten salade brood saus slagroom koffie thee
      melk bier verse gebakken gerookte huisgemaakte factuur bedrag datum btw`,
  },
  tr: {
    spelling: /[ğış]|(?:ler|lar|leri)$/,
    words: `ve ile bir bu icin veya adet porsiyon corba tavuk kuzu dana balik kofte izgara tava peynir
      peynirli yumurta patates domates salata pilav ekmek cay kahve su suyu ayran tl fatura tutar`,
  },
  vi: {
    spelling: /[ăđơư\u1ea0-\u1ef9]/,
    words: 'va voi cua cac mon com bun banh bo ga heo tom ca rau xao chien tra nuoc',
  },
  id: {
    spelling: /(?:nya|kan)$/,
    words: `dan dengan yang di untuk dari atau ini itu tidak makanan minuman nasi goreng ayam ikan
      udang daging kambing telur sayur bakar rebus pedas manis panas teh kopi susu jus harga
      es mie sapi bebek cumi tahu tempe bakso soto sate jeruk kecap saus paket porsi spesial rp
      bisa karena uang`,
  },
  ms: {
    spelling: /(?:nya|kan)$/,
    words: `dan dengan yang di untuk dari atau ini itu tidak makanan minuman nasi goreng ayam ikan
      udang daging kambing telur sayur bakar rebus pedas manis panas teh kopi susu jus harga
      ais mee lembu itik sotong tauhu lemak canai kuey teow limau kicap sos sejuk tarik sirap rm
      boleh kerana wang`,
  },
};
