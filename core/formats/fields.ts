/** Each field's headings as word keys. Where a file has several, the earliest here is read. */
const HEADINGS = {
  name: 'name cardname card simplename productname englishname cardtitle title kartenname karte nom nombre',
  quantity:
    'regqty regularqty regularquantity regularcount nonfoilqty nonfoilquantity nonfoilcount nonfoils quantity count qty quantityx groupcount totalqty totalquantity totalcount totalcopies amount copies owned have numberofcopies numberowned qtyowned quantityowned howmany anzahl menge quantite cantidad',
  foilQuantity: 'foilqty foilquantity foilcount foils',
  etchedQuantity: 'specialfoilcount etchedqty etchedquantity etchedcount',
  setCode: 'setcode editioncode setid expansioncode code set edition expansion exp',
  setName: 'setname editionname expansionname expname edition set expansion',
  collectorNumber:
    'collectornumber collectorsnumber cardnumber collector# collectorno collectornum cardno card# setnumber cn number no nr num #',
  scryfallId: 'scryfallid scryfalluuid jsonid id',
  mtgoId: 'id#',
  tcgplayerId: 'tcgplayerproductid productid',
  cardmarketId: 'idproduct cardmarketid',
  finish: 'finish foil printing premium isfoil foiled foiling',
  condition: 'condition cond grade zustand',
  language: 'language lang sprache idlanguage',
  proxy: 'proxy isproxy playtestcard playtest',
  traits: 'extras attributes traits flags',
  playset: 'isplayset playset',
  location:
    'location bindername foldername listname storagelocation storage storedin binder folder box where',
  listType: 'bindertype listtype',
  notes: 'notes note comments comment remarks',
  tags: 'tags',
  tradeable: 'tradeable tradable fortrade',
  tradeQuantity: 'tradequantity tradelistcount totrade',
  cost: 'purchaseprice pricebought acquiredprice pricepaid paid buyprice boughtfor cost costeach unitcost myprice kaufpreis einkaufspreis prixdachat',
  costCurrency: 'purchasepricecurrency costcurrency currency wahrung',
  acquired:
    'datebought acquireddate dateacquired purchasedate datepurchased acquired acquiredon purchased bought boughton kaufdatum datedachat dateadded added date datum',
  section: 'decksection board',
  sideboarded: 'sideboarded',
};
export type Field = keyof typeof HEADINGS;

export const FIELD_WORDS = Object.entries(HEADINGS).map(
  ([field, words]) => [field as Field, words.split(' ')] as const,
);
