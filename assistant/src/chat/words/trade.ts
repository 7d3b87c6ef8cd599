import { keysOf } from './spelling';

/** Each line is one thing, so that "the shower job" finds a job that a colleague titled "Douche". */
const THINGS = `
  boiler furnace chaudière kessel therme caldera
  heating chauffage heizung calefacción
  heater chauffe cumulus ballon durchlauferhitzer warmwasser speicher termo calentador
  radiator rad radiateur heizkörper radiador
  thermostat stat termostato
  pump circulator pompe circulateur pumpe bomba circulador circuladora
  circulation circulating umwälz circulación
  aircon ac conditioning conditioner clim climatisation climatiseur klima klimaanlage acondicionado split
  ventilation vmc lüftung ventilación
  fan extractor extracteur ventilateur lüfter ventilador
  filter filtre filtro
  air luft aire
  leak leaking fuite leck undicht wasserschaden fuga gotera
  shower douche dusche dusch ducha
  bathroom bath bain sdb bad badezimmer baño
  toilet loo wc toilette klo inodoro váter
  sink basin lavabo évier waschbecken waschtisch spüle fregadero
  tap faucet mixer robinet mitigeur mélangeur wasserhahn armatur mischer mischbatterie grifo monomando mezclador
  trap siphon sifon geruchsverschluss
  drain unblocking débouchage canalisation abfluss rohrreinigung desagüe desatasco
  pipe tube tubing tuyau rohr tubo tubería
  copper cuivre kupfer cobre
  valve vanne ventil kugelhahn kugelhähne válvula
  ball bille boisseau sphérique kugel bola esfera
  hose flexi flexible schlauch schläuche flexschlauch latiguillo
  socket outlet prise steckdose enchufe
  breaker mcb disjoncteur disjo sicherung schutzschalter automat disyuntor magnetotérmico automático
  capacitor condensateur condo kondensator condensador
  panel fuseboard tableau verteiler schaltschrank sicherungskasten cuadro
  light lighting lamp éclairage lumière luminaire beleuchtung licht lampe leuchte luz luces iluminación alumbrado
  charger wallbox borne ladestation cargador
  intercom interphone sprechanlage portero telefonillo interfono
  oven four ofen backofen horno
  service servicing maintenance entretien révision wartung mantenimiento
  repair réparation reparatur reparación arreglo
  install installation pose montage einbau instalación montaje
  replacement remplacement changement austausch tausch cambio sustitución
  kitchen cuisine küche cocina
  roof toit toiture dach tejado
  bakery baker boulangerie boulanger boulange bäckerei bäcker panadería
  dentist dental dentiste dentaire zahnarzt dentista
  workshop atelier werkstatt taller`;

const SHORTEST_PART = 4;

const THING_BY_WORD = new Map(
  THINGS.trim()
    .split('\n')
    .map(keysOf)
    .flatMap(words => words.map(word => [word, `=${words[0]}`] as const)),
);

export const isThing = (word: string) => THING_BY_WORD.has(word);

/** The things that a word names: itself, or either end of a compound such as "Kupferrohr". */
export function thingsIn(word: string): string[] {
  const whole = THING_BY_WORD.get(word);
  if (whole || word.length > 40) {
    return whole ? [whole] : [];
  }
  const things = new Set<string | undefined>();
  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut += 1) {
    things.add(THING_BY_WORD.get(word.slice(0, cut))).add(THING_BY_WORD.get(word.slice(cut)));
  }
  return [...things].filter(thing => thing !== undefined);
}
