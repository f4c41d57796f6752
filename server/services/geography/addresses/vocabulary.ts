// The everyday words of addresses, folded: lower case and with no accents.

const words = (list: string) => new Set(list.trim().split(/\s+/));

/** Each entry is a word and its abbreviations, the usual one first. */
const entries = (list: string) =>
  [...words(list)].map((entry) => entry.split(/[:,]/));

const streetKindEntries = entries(`
  street:str,st road:rd avenue:av,ave,avn lane:ln drive:dr,drv court:ct,crt
  close:cl crescent:cres,cr place:pl square:sq terrace:ter,terr,tce way:wy
  boulevard:bd,blvd,boul,bld,bvd circle:cir highway:hwy parkway:pkwy alley:aly
  gardens:gdns grove:gr,grv parade:pde trail:trl turnpike:tpke expressway:expy
  esplanade:esp circuit:cct walk:wlk yard:yd mews row
  strasse:str,st platz:pl gasse:g weg:wg allee:all promenade:prom
  rue:r chemin:ch,che,chem impasse:imp route:rte,rt cours:crs quai:qu
  passage:pass,psge chaussee:chee lotissement:lot residence:res
  calle:c,cl carrer:c avenida:av,avda,ave avinguda:av,avda paseo:po,pso
  plaza:pl,pza,plz placa:pl passeig:pg carretera:ctra camino:cno carrera:cra
  rua:r travessa:tv,trav praca:pc,pca estrada:estr largo:lg,lgo alameda:al
  via:v viale:vle piazza:pza,pzza piazzale:ple corso:cso vicolo:vlo strada:str
  straat:str laan:ln plein:pl,pln gracht:gr gatan:g gata:g gade:g vagen:v
  veien:v,vn vej:v katu:k aleja:al plac:pl namesti:nam trida:tr utca:u
  caddesi:cd,cad sokak:sk,sok sokagi:sk,sok
  улица:ул вулиця:вул переулок:пер проспект:пр,просп проезд:пр площадь:пл
  бульвар:бул набережная:наб шоссе:ш тупик:туп
`);

const qualifierEntries = entries(`
  north:n,nth south:s,sth,so east:e west:w northeast:ne northwest:nw southeast:se
  southwest:sw upper:upr lower:lwr great:gt little:lt new old mount:mt fort:ft
  saint:st sainte:ste sankt:st,skt sint:st sant:st san:s sao:s santa:sta,s
  santo:sto,s bad
`);

const otherEntries = entries(`
  doctor:dr doktor:dr docteur:dr doutor:dr dokter:dr professor:prof dom:d
  professeur:prof,pr general:gen,gal generaal:gen marechal:mal president:pdt,pres
  burgermeister:bgm burgemeester:burg pfarrer:pfr faubourg:fbg,fg junior:jr
  heights:hts park:pk hill:hl green:grn garden:gdn von:v van:v
  first:1 second:2 third:3 fourth:4 fifth:5 sixth:6 seventh:7 eighth:8 ninth:9
  tenth:10 eleventh:11 twelfth:12
`);

export const abbreviations = [
  ...streetKindEntries,
  ...qualifierEntries,
  ...otherEntries,
];

/** Street kinds that are written on to the name, with their abbreviations. */
export const endings = entries(`
  strasse:str straat:str platz:pl gasse:g plein:pln laan:ln gracht:gr gatan:g
  vagen:v veien:vn
`);

/** "Road" and "Rue": often left out, but never swapped for another. */
export const streetKinds = new Set(streetKindEntries.flat());

/** "North" and "Saint": they tell names apart, but name nothing alone. */
export const qualifiers = new Set(qualifierEntries.flat());

/** "The" and "de la": often left out or added. */
export const particles = words(`
  the of on upon and am an auf bei beim im in zum zur der den dem die das von
  de du des d la le les l au aux en sur et del dels el los las y da do dos di
  dei degli della delle dell van het t ul ulica ulice
`);

/** Stands before the number of a flat, a door or a stair. */
export const flatWords = words(`
  flat apartment apt unit suite ste room rm building bldg block door buzzer
  wohnung whg wg top tur tuer stiege stg haus aufgang appartement appt app
  batiment bat escalier esc porte boite bte bus piso puerta pta escalera
  apartamento apto ap bloco interno int scala lgh lok mieszkanie кв квартира
`);

/** Stands before or after the number of a floor, or says where on it. */
export const floorWords = words(`
  floor fl flr level ground basement first second third upstairs downstairs rear
  front left right stock stockwerk etage og eg ug dg erdgeschoss obergeschoss
  dachgeschoss hinterhaus links rechts li re rdc gauche droite planta bajo izq
  izda dcha andar esq dto dir frente piano hs th tv mf этаж
`);

/** Stands before a house number. */
export const numberWords = words('no nr n num number nummer numero д дом');

/** Stands after a house number, and belongs to it. */
export const numberSuffixes = words('bis ter quater');

/** What people call their country, where that is not its name in any language. */
export const countryNicknames: Record<string, string> = {
  GB: 'uk great britain england scotland wales northern ireland',
  US: 'usa america',
  NL: 'holland',
};
