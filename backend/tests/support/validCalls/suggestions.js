export default ({ place, plan: { points, ...options } }) => {
  const kickoffLocal = "2027-03-28T09:00";
  return {
    "POST /route/loops": {
      body: {
        ...options,
        start: place,
        minutes: 30,
        heading: 90,
        seed: 1,
        kickoffLocal,
      },
    },
    "POST /route/choices": {
      body: { ...options, points, leg: 0, kickoffLocal },
    },
  };
};
