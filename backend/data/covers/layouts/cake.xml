<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <include part="sweet-props"/>
  <ellipse cx="5" cy="42" rx="116" ry="74" fill="#2b2118" fill-opacity=".16"/>
  <!-- The two cut faces, then the outer wall. -->
  <path d="M0 -28L84 22V80L0 30L-14 104V46z" fill="{batter +14}"/>
  <path d="M0 -28L-14 46V104L0 30z" fill="{batter -8}"/>
  <scatter shape="sesame" colour="{batter -16}" count="24" shadow="none" area="polygon 0 -26 84 24 84 78 0 28"/>
  <scatter of="dried_fruit nut fruit" count="5" max-extent="6" shadow="none" area="polygon 0 -26 84 24 84 78 0 28"/>
  <path d="M-112 -28A112 75 0 0 0 -14 46V104A112 75 0 0 1 -112 30zM112 -28A112 75 0 0 1 84 22V80A112 75 0 0 0 112 30z" fill="{batter #c9823a 30 -10}"/>
  <first>
    <include if-title="banoffee" part="cake-filling" main="#a85f22"/>
    <include if-has="jam" part="cake-filling" main="{jam}"/>
    <include if-has="cocoa" unless-title="red velvet" part="cake-filling" main="#3f2216"/>
    <include if-food="icing-sugar|double-cream" unless-title="caprese|szarlotka|santiago" part="cake-filling" main="#fff8e6"/>
  </first>
  <first>
    <include if-title="banoffee" part="cake-top" main="#fff8e8"/>
    <include if-has="cocoa" unless-title="red velvet" part="cake-top" main="#57301e"/>
    <include if-food="icing-sugar|cream-cheese|double-cream" unless-title="caprese|szarlotka|santiago" part="cake-top" main="#fff8e8"/>
    <include part="cake-top" main="{batter #dc9a42 40}"/>
  </first>
  <scatter of="fruit | nut chocolate dried_fruit" limit="2" coverage=".55" max-extent="18" scale="1.1" area="ellipse 4 -66 84 31"/>
  <scatter of="fruit | nut chocolate dried_fruit" limit="2" coverage=".55" max-extent="18" scale="1.1" area="ellipse -56 -10 44 40"/>
  <scatter of="fruit | nut chocolate dried_fruit" limit="2" coverage=".5" max-extent="18" area="ellipse 76 -22 30 22"/>
  <row if-food="-zest$" unless-has="fruit" of="citrus" shape="citrus-slice" limit="1" line="-56 -40 24 -64" count="4" scale="1.1"/>
  <scatter shape="dot" colour="#fffdf6" count="90" scale=".8" shadow="none" area="ellipse -6 -60 90 34"/>
  <scatter of="seed" count="40" area="ellipse -14 -54 84 36"/>
</g>
