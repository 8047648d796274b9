export const about = {
  title: 'About',
  version: (version: string) => `Version ${version}`,
  disclaimer:
    'Formulas describe the average person and do not fit pregnancy. Talk to a doctor before a big change to how you eat.',
  privacy: {
    title: 'Privacy',
    items: [
      {
        title: 'Everything stays here',
        text: 'There is no account, no server and no analytics. Your profile, journal, products and recipes are stored on this device.',
      },
      {
        title: 'What is sent',
        text: 'Only the words you search online and the barcodes you look up, to Open Food Facts. Like any website, it can see your internet address.',
      },
    ],
  },
  methods: {
    title: 'Methods',
    items: [
      {
        title: 'Body fat',
        text: 'The US Navy tape formula (Hodgdon and Beckett, 1984). Categories by sex are from the American Council on Exercise. Those by age are from Gallagher et al. 2000, and under 18 from McCarthy et al. 2006.',
      },
      {
        title: 'BMI',
        text: 'Weight divided by height squared, with the World Health Organization’s categories, and its 2007 cut-offs for ages 15 to 17.',
      },
      {
        title: 'Calories',
        text: 'The Mifflin–St Jeor formula times an activity factor, less 500 kcal to lose or plus 300 to gain. The target is never under 1200 for women or 1500 for men, and there is no deficit when you are underweight or under 18.',
      },
      {
        title: 'Waist-to-hip ratio',
        text: 'Waist divided by hips. The risk is high above 0.85 for women and 0.90 for men.',
      },
      {
        title: 'Swaps',
        text: 'The weight of the replacement that holds the same calories, protein, carbohydrate or fat, to the nearest gram.',
      },
    ],
  },
  sourcesTitle: 'Food data',
  sources:
    'Basic foods come from the US Department of Agriculture. Online products come from Open Food Facts contributors, under the Open Database Licence.',
};
