/** Techniques, textures and equipment whose names contain a listed food. */
export const COOKING_TERMS = `
  toast the, toast until, toast them, toast it, toast over, lightly toast, toast for * minute,
  toast for * * minute, toast for * second, roll the, roll into, roll in, roll up, roll out,
  roll each, roll them, roll it, roll tightly, wrap the, wrap in, wrap up, wrap each, wrap them,
  wrap it, wrap tightly, crumble the, crumble in, crumble it, crumbly, cream the, cream together,
  until creamy, and creamy, is creamy, are creamy, creamier, creaminess, nutty, char the, char on,
  to char, mince the, finely mince, pulse, fish out, corner, til, against the grain,
  across the grain, batter, the dough, a dough, soft dough, a crust, golden crust, cookie sheet,
  cookie cutter, cake pan, cake tin, loaf pan, loaf tin, muffin pan, muffin tin, muffin cup,
  pie dish, pie plate, pastry brush, stock pot, soup pot, fish slice, waffle iron`;

/** Dishes and textures that a recipe with that title makes from its own ingredients. */
export const HOMEMADE_DISHES = `
  creamy, pancake, waffle, crepe, muffin, cookie, brownie, cake, fritter, scone, flapjack, crumble,
  cobbler, pudding, mousse, smoothie, parfait, soup, chowder, bisque, gravy, curry, korma, risotto,
  fried rice, paella, jambalaya, gumbo, bolognese, ragu, meatball, meatloaf, nugget, falafel,
  latke, mashed potato, potato salad, coleslaw, vinaigrette, salsa`;
