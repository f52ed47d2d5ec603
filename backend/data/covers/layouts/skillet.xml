<g>
  <include part="table"/>
  <include part="pan"/>
  <first>
    <g if-title="shakshuka|purgatory|rancheros|baked eggs|ojja|egg roast|kefta|tomatada|chirbuli|flamenca|pizzaiola|saganaki|salsa verde|shkmeruli">
      <include part="liquid" main="{sauce}"/>
      <scatter of="piece" form="cooked" coverage=".4" coat="{sauce} 25" area="circle 0 0 114"/>
    </g>
    <clusters if-title="full english|ulster fry|rashers" of="piece" radius="120" coverage="1.2"/>
    <g if-title="provoleta">
      <include part="liquid" main="#f7d888"/>
      <scatter shape="spot" colour="#b9722a" count="20" scale="1.5" shadow="none" area="circle 0 0 110"/>
      <include part="side-salad"/>
    </g>
    <scatter unless-has="piece dal pasta bread flatbread egg" shape="chunk" colour="{dough sauce 45}" coverage="1.2" scale="1.3" area="circle 0 0 122"/>
    <g if-has="hot_sauce puree" unless-title="scramble|breakfast">
      <include part="liquid" main="{sauce}"/>
      <scatter of="piece dal pasta snack" form="cooked" limit="6" coverage=".9" scale="1.2" coat="{sauce #f0801a 35} 36" area="circle 0 0 120"/>
    </g>
    <g>
      <circle r="114" fill="{sauce -10}"/>
      <scatter of="piece dal pasta snack | bread flatbread egg" form="cooked" limit="6" coverage="1.35" scale="1.2" coat="{sauce} 12" area="circle 0 0 123"/>
    </g>
  </first>
  <first>
    <scatter if-title="migas|chilaquiles|firfir|upma|kothu|acorda|chechebsa" of="bread flatbread" limit="1" coverage=".5" scale="1.3" max-extent="22" coat="#e9a63f 25" area="circle 0 0 118"/>
    <include part="bread-side"/>
  </first>
  <scatter if-title="kefta|balls\b" shape="ball" colour="#96552a" count="9" area="circle 0 0 112"/>
  <ring of="fried_egg" radius="60" count="4" scale="1.05"/>
  <include part="garnish"/>
</g>
