<g>
  <include part="table"/>
  <first>
    <include if-title="paella" part="pan"/>
    <g>
      <include part="utensil"/>
      <include part="bowl"/>
    </g>
  </first>
  <first>
    <include if-title="paella|kuning" part="grain-bed" main="#f5c445"/>
    <include if-title="biryani|masale|vangi|puliyodarai|nasi goreng" part="grain-bed" main="{grain #eaa82a 80 sauce 20}"/>
    <include if-has="puree hot_sauce" part="grain-bed" main="{grain #f59a12 95 sauce 48}"/>
    <include if-title="green ri(ce|sotto)|verde|palak|pesto|red wine" part="grain-bed" main="{grain sauce 62}"/>
    <include if-has="dark_sauce" part="grain-bed" main="{grain #f2c25a 50 sauce 24}"/>
    <include if-food="turmeric|saffron|beetroot|curry|kashmiri|paprika" part="grain-bed" main="{grain #f5c24a 45 sauce 62}"/>
    <include part="grain-bed" main="{grain #f5c24a 26 sauce 26}"/>
  </first>
  <scatter unless-has="grain" shape="crumb" colour="{batter +15}" coverage=".7" shadow="none" area="circle 0 0 118"/>
  <scatter of="piece dal" form="cooked" coverage=".33" max-extent="19" area="circle 0 0 112"/>
  <include part="garnish"/>
  <include part="fried-egg"/>
  <scatter of="citrus" limit="1" count="1" scale="1.2" area="circle 72 62 10"/>
</g>
