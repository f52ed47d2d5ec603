/** The `externalId`s of the vegan everyday foods that Add food offers until a member has a history. */
export const STARTER_FOOD_IDS = {
  // Oats, soya milk, banana, peanut butter, blueberries, coffee
  breakfast: ['08120', '16222', '09040', '16098', '09050', '14209'],
  // Lentils, hummus, avocado, salad leaves, chickpeas, tomato
  lunch: ['16070', '16158', '09037', '11253', '16057', '11529'],
  // Tofu, brown rice, pasta, broccoli, black beans, sweet potato
  dinner: ['16126', '20037', '20421', '11091', '16015', '11508'],
  // Apple, almonds, soya yogurt, dark chocolate, orange, walnuts
  snack: ['09003', '12061', '16252', 'dark-chocolate', '09200', '12155'],
};
