export const pick = <Source, Name extends keyof Source>(source: Source, names: readonly Name[]) =>
  Object.fromEntries(names.map(name => [name, source[name]])) as Pick<Source, Name>;
