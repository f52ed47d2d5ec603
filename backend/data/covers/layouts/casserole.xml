<g>
  <include part="table"/>
  <g transform="rotate(-4)">
    <include part="baking-dish"/>
    <first>
      <g if-title="crumble|crisp\b|cobbler|betty">
        <rect x="-136" y="-108" width="272" height="216" rx="20" fill="{piece -12}"/>
        <scatter of="piece" coverage=".6" area="rect -136 -108 272 216"/>
        <scatter shape="mince" colour="#e2ad5e" coverage="1.2" scale="1.5" area="rect -124 -96 248 192"/>
        <scatter of="oat nut" count="40" area="rect -120 -92 240 184"/>
      </g>
      <g unless-has="vegetable aromatic leaf pulse pasta mash wrapper puree">
        <include part="baked-top" main="{batter #eab765 30}" edge="{batter #c98234 60}"/>
        <scatter of="oat grain" limit="1" coverage=".4" area="rect -130 -102 260 204"/>
        <scatter of="bread" shape="triangle" limit="1" count="14" scale="1.7" coat="#e0a045 30" area="rect -134 -106 268 212"/>
        <scatter of="fruit nut dried_fruit chocolate" coverage=".16" scale="1.15" area="rect -128 -100 256 200"/>
      </g>
      <g>
        <first>
          <g if-has="mash">
            <include part="baked-top" main="{mash +15}" edge="{sauce -15}"/>
            <repeat at="0 -72; 0 -36; 0 0; 0 36; 0 72">
              <path d="M-112 -6q28 -12 56 0t56 0t56 0t56 0M-112 6q28 -12 56 0t56 0t56 0t56 0" stroke="{mash #c9782a 45}" stroke-width="3.5"/>
            </repeat>
          </g>
          <g if-title="alla romana">
            <rect x="-136" y="-108" width="272" height="216" rx="20" fill="#d79a48"/>
            <scatter shape="crisp" colour="#f7d888" accent="#cf8d3a" coverage="1.2" scale="1.6" area="rect -136 -108 272 216"/>
          </g>
          <g if-title="toad in">
            <include part="baked-top" main="#f3cd7a" edge="#c98234"/>
            <repeat at="-62 0; 62 0">
              <row shape="sausage" colour="#a85c2a" line="0 -62 0 66" count="3"/>
            </repeat>
          </g>
          <g if-title="crespelle|enchilada|cannelloni|rolls|manicotti|involtini|enfrijolada|entomatada|enmolada|papadzules">
            <rect x="-136" y="-108" width="272" height="216" rx="20" fill="{sauce}"/>
            <repeat at="-100 0; -50 0; 0 0; 50 0; 100 0">
              <rect x="-23" y="-94" width="46" height="188" rx="18" fill="{dough}" stroke="{dough -16}" stroke-width="3"/>
            </repeat>
            <scatter shape="curd" colour="{sauce}" coverage="1.7" scale="1.7" shadow="none" area="rect -134 -52 268 104"/>
          </g>
          <g if-title="lasagn|mo?uss?aka|parmigiana|pastitsio|kugel|souffle|bechamel|doria|tamale pie|com natas|pastel|bobotie|\bpie\b|pudding|kopita|bore[kg]|burek|banitsa|kibbeh|babka|polpettone" unless-title="biscuit">
            <include part="baked-top" main="#f9e2a4" edge="{sauce -6}"/>
            <path d="M-42 -96V96M42 -96V96M-124 0H124" stroke="{sauce -14}" stroke-width="3.5"/>
            <scatter of="vegetable" form="cooked" limit="2" count="9" area="rect -120 -92 240 184"/>
          </g>
          <g>
            <rect x="-136" y="-108" width="272" height="216" rx="20" fill="{sauce}" stroke="{sauce #a85a20 55}" stroke-width="5"/>
            <scatter of="grain" coverage=".5" scale="1.3" coat="{sauce} 35" shadow="none" area="rect -134 -106 268 212"/>
            <scatter of="piece pasta noodle bread" form="cooked" coverage=".95" scale="1.25" coat="{sauce} 24" area="rect -135 -107 270 214"/>
            <scatter if-food="mozzarella|cheddar|feta|swiss" shape="flake" colour="#fdeebf" count="22" scale="2" shadow="none" area="rect -128 -100 256 200"/>
            <scatter if-title="faggots" shape="ball" colour="#8a4a24" count="8" scale="1.6" area="rect -128 -100 256 200"/>
            <scatter if-title="biscuit" shape="ball" colour="#f0c67e" count="8" scale="1.7" area="rect -128 -100 256 200"/>
            <scatter shape="spot" colour="#b9651f" count="22" shadow="none" area="rect -128 -100 256 200"/>
            <scatter if-food="breadcrumbs" shape="crumb" colour="#dfa653" count="190" scale=".7" shadow="none" area="rect -128 -100 256 200"/>
          </g>
        </first>
        <repeat at="-52 0 0 .85; 52 0 180 .85">
          <include part="garnish"/>
        </repeat>
      </g>
    </first>
  </g>
</g>
