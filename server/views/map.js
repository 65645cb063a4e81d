const toCentimetre = (degrees) => Number(degrees.toFixed(7));

export const clusterView = (cluster) => ({
  ...cluster,
  lat: toCentimetre(cluster.lat),
  lng: toCentimetre(cluster.lng),
});
